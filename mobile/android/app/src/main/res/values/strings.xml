<resources>
    <string name="app_name" translatable="false">Meanwhile</string>
    <string name="ongoing_call">Call in progress</string>
</resources>
