<resources>
    <color name="background">#F4F5F9</color>
    <color name="accent">#1F6B4A</color>
</resources>
