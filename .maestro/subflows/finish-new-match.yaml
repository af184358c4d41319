appId: com.chalkwhistle.app
---
# From Home, finishes a match at 1–0 and returns to Home.
- tapOn:
    id: open-match-day
- tapOn:
    id: home-score-increment
- tapOn:
    id: match-finish
- tapOn:
    id: dialog-confirm
- assertVisible:
    id: match-save
- tapOn:
    id: header-back
