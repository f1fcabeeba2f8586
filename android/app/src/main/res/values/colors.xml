<resources>
    <color name="background">#F8FAFC</color>
    <color name="primary">#FFB800</color>
</resources>
