appId: com.chalkwhistle.app
name: 'acceptance check 7: names, score and time persist after a force-quit'
---
- runFlow: ../subflows/launch-fresh-install.yaml
- tapOn:
    id: open-match-day
- tapOn:
    id: home-name-input
- runFlow:
    file: ../subflows/replace-text.yaml
    env:
      TEXT: Lions
- tapOn:
    id: away-name-input
- runFlow:
    file: ../subflows/replace-text.yaml
    env:
      TEXT: Tigers
- tapOn:
    id: clock-toggle
- tapOn:
    id: home-score-increment
    repeat: 2
    delay: 1000
- tapOn:
    id: away-score-increment
- tapOn:
    id: clock-toggle
- assertNotVisible: 'Clock: 00:00'
- copyTextFrom:
    id: match-clock
- stopApp
- launchApp
# iOS joins the texts of the resume card into one label; Android exposes them separately.
- assertVisible: .*Lions.*
- assertVisible: .*2–1.*
- assertVisible: .*Tigers.*
- tapOn:
    id: resume-card
- assertVisible:
    id: match-clock
    text: ${maestro.copiedText}
