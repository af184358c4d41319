appId: com.chalkwhistle.app
---
- launchApp:
    clearState: true
- assertVisible:
    id: open-board
