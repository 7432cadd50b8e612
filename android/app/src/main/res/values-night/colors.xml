<!-- As in theme/colors.ts. -->
<resources>
    <color name="background">#0C141D</color>
    <color name="card">#16212E</color>
    <color name="action">#7DB8F5</color>
</resources>
