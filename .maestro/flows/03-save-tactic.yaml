appId: com.chalkwhistle.app
name: 'acceptance check 3: a saved tactic is listed with its thumbnail'
---
- runFlow: ../subflows/launch-fresh-install.yaml
- tapOn:
    id: open-board
- tapOn: Arrow
- swipe:
    from:
      id: token-home-9
    direction: UP
- assertVisible:
    text: Undo
    enabled: true
- runFlow:
    file: ../subflows/save-tactic.yaml
    env:
      TACTIC_NAME: Corner A
- tapOn:
    id: open-history
- assertVisible:
    id: tactic-row
    text: Corner A,.*
# iOS does not expose the children of an accessible row.
- runFlow:
    when:
      platform: Android
    commands:
      - assertVisible:
          id: tactic-thumbnail
- takeScreenshot: screenshots/maestro/03-thumbnail-with-arrow
