<resources>
    <color name="accent">#63D0A7</color>
    <color name="background">#111513</color>
</resources>
