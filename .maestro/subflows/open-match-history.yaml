appId: com.chalkwhistle.app
---
# From Home, opens the Matches segment of History.
- tapOn:
    id: open-history
- tapOn: Matches
