appId: com.chalkwhistle.app
name: 'acceptance check 9: a match deleted by swipe stays deleted after a relaunch'
---
- runFlow: ../subflows/launch-fresh-install.yaml
- runFlow: ../subflows/finish-new-match.yaml
- runFlow: ../subflows/open-match-history.yaml
- swipe:
    from:
      id: match-row
    direction: LEFT
- tapOn:
    id: row-delete
- tapOn:
    id: dialog-confirm
- assertNotVisible:
    id: match-row
- launchApp
- runFlow: ../subflows/open-match-history.yaml
- assertVisible: No matches yet
