appId: com.chalkwhistle.app
name: 'acceptance check 8: History lists the edited score of a finished match'
---
- runFlow: ../subflows/launch-fresh-install.yaml
- runFlow: ../subflows/finish-new-match.yaml
- runFlow: ../subflows/open-match-history.yaml
- tapOn:
    id: match-row
- tapOn:
    id: away-score-increment
    repeat: 3
    delay: 300
- tapOn:
    id: match-save
- assertVisible:
    id: match-row
    text: Home 1–3 Away,.*
