appId: com.chalkwhistle.app
name: 'acceptance check 4: saving a reopened tactic updates its position and updatedAt'
---
- runFlow: ../subflows/launch-fresh-install.yaml
- tapOn:
    id: open-board
- runFlow:
    file: ../subflows/save-tactic.yaml
    env:
      TACTIC_NAME: Corner A
# History sorts by updatedAt, so a newer tactic makes a change of updatedAt visible.
- tapOn:
    id: open-board
- runFlow:
    file: ../subflows/save-tactic.yaml
    env:
      TACTIC_NAME: Corner B
- tapOn:
    id: open-history
- tapOn:
    id: tactic-row
    text: Corner A,.*
    below: Corner B,.*
- tapOn: Edit on board
- swipe:
    from:
      id: token-home-9
    direction: DOWN
- tapOn: Save
- tapOn:
    id: dialog-confirm
- assertVisible: Saved
- launchApp
- tapOn:
    id: open-history
- tapOn:
    id: tactic-row
    text: Corner A,.*
    above: Corner B,.*
- tapOn: Edit on board
- assertVisible:
    id: token-home-9
    below:
      id: token-home-5
