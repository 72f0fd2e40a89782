<resources>
    <color name="bootsplash_background">#cfe3f1</color>
    <color name="launcher_background">#cfe3f1</color>
    <color name="window_background">#cfe3f1</color>
</resources>
