<resources>
    <string name="app_name">GoalWorkspace</string>
</resources>
