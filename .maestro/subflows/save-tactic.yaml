appId: com.chalkwhistle.app
---
# Saves the open board under TACTIC_NAME and leaves the board.
- tapOn: Save
- tapOn:
    id: tactic-name-input
- eraseText
- inputText: ${TACTIC_NAME}
- tapOn:
    id: dialog-confirm
- assertNotVisible:
    id: tactic-name-input
- tapOn:
    id: header-back
