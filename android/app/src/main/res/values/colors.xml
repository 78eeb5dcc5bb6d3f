<resources>
    <color name="accent">#176B52</color>
    <color name="background">#F6F5F1</color>
    <color name="icon_background">#176B52</color>
</resources>
