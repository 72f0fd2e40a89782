<resources>
    <color name="window_background">#030d17</color>
</resources>
