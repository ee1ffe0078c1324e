<resources>
    <color name="background">#0B0C0F</color>
    <color name="accent">#6FCB9F</color>
</resources>
