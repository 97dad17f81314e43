<resources>
    <string name="app_name">ヘアカットサロン</string>
</resources>
