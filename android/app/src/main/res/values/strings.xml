<resources>
    <string name="app_name">Goal Workspace</string>
</resources>
