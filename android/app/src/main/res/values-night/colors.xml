<resources>
    <color name="primary">#66D9E8</color>
    <color name="window_background">#121212</color>
    <color name="bootsplash_background">#0B4650</color>
</resources>
