appId: com.chalkwhistle.app
name: 'acceptance check 1: a fresh install has no resume card and an empty History'
---
- runFlow: ../subflows/launch-fresh-install.yaml
- assertNotVisible:
    id: resume-card
- tapOn:
    id: open-history
- assertVisible: No saved tactics yet
- tapOn: Matches
- assertVisible: No matches yet
