<resources>
    <string name="app_name">HaircutSalon</string>
</resources>
