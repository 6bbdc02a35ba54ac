<resources>
    <string name="app_name">Equestrian</string>
</resources>
