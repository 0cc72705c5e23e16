<resources>
    <color name="accent">#5DBFFF</color>
    <color name="window_background">#151C1C</color>
</resources>
