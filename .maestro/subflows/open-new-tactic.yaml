appId: com.chalkwhistle.app
---
# From Home, saves a new board as "Corner A" and opens it in Tactic Detail.
- tapOn:
    id: open-board
- runFlow:
    file: save-tactic.yaml
    env:
      TACTIC_NAME: Corner A
- tapOn:
    id: open-history
- tapOn:
    id: tactic-row
