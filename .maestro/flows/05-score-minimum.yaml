appId: com.chalkwhistle.app
name: 'acceptance check 5: the score stays 0 and its decrement button is disabled'
---
- runFlow: ../subflows/launch-fresh-install.yaml
- tapOn:
    id: open-match-day
- tapOn:
    id: home-score-decrement
- assertVisible:
    id: home-score
    text: 'Home score: 0'
- assertVisible:
    id: home-score-decrement
    enabled: false
