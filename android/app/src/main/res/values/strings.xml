<resources>
    <string name="app_name">Cashfold</string>
</resources>
