appId: com.chalkwhistle.app
name: 'acceptance check 10: Export saves to Photos with permission'
---
# launchApp grants every permission by default.
- runFlow: ../subflows/launch-fresh-install.yaml
- runFlow: ../subflows/open-new-tactic.yaml
- tapOn: Export to Photos
- assertVisible: Saved to Photos
