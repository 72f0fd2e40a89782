<resources>
    <string name="app_name">Windlayer</string>
</resources>
