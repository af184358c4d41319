appId: com.chalkwhistle.app
name: 'acceptance check 6: the timer runs during 60 s in the background'
---
- runFlow: ../subflows/launch-fresh-install.yaml
- tapOn:
    id: open-match-day
- tapOn:
    id: clock-toggle
- pressKey: Home
# Maestro has no sleep command. This optional wait times out while the app is in the background.
- extendedWaitUntil:
    visible:
      id: match-clock
    timeout: 61000
    optional: true
- launchApp:
    stopApp: false
    permissions: {}
- assertVisible:
    id: match-clock
    text: 'Clock: 0[1-9]:\d\d'
- assertVisible:
    id: clock-toggle
    text: Pause
