<resources>
    <string name="app_name">OnMinute</string>
</resources>
