<resources>
    <color name="paper">#14181F</color>
    <color name="accent">#FF8577</color>
</resources>
