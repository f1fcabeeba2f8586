<resources>
    <string name="app_name">Dawuro</string>
</resources>
