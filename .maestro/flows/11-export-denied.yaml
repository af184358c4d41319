appId: com.chalkwhistle.app
name: 'acceptance check 11: Export shows the settings message without permission'
tags:
  - photos-permission
---
- launchApp:
    clearState: true
    permissions:
      all: deny
- runFlow: ../subflows/open-new-tactic.yaml
- tapOn: Export to Photos
# The system can still prompt once after Maestro revokes the permission.
- tapOn:
    text: Deny|Don.t Allow
    optional: true
- assertVisible: Allow Photos access in Settings to export
- tapOn:
    id: dialog-cancel
- assertVisible: Edit on board
