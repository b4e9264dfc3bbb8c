<resources>
    <color name="primary">#007B8E</color>
    <color name="window_background">#F5F7FA</color>
    <color name="bootsplash_background">#007B8E</color>
    <color name="ic_launcher_background">#007B8E</color>
</resources>
