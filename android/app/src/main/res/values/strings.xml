<resources>
    <string name="app_name">Aclara</string>
</resources>
