<resources>
    <string name="app_name">Waste Ops</string>
</resources>
