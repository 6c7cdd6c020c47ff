<resources>
    <string name="app_name">Meanwhile</string>
</resources>
