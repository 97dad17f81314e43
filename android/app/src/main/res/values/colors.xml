<resources>
    <color name="paper">#F6F1E7</color>
    <color name="accent">#BE2A26</color>
    <color name="icon_ground">#17233A</color>
</resources>
