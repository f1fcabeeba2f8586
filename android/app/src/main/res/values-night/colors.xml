<resources>
    <color name="background">#0B1120</color>
</resources>
