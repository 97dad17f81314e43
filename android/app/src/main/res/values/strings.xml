<resources>
    <string name="app_name">Haircut Salon</string>
</resources>
