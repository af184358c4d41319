appId: com.chalkwhistle.app
name: 'acceptance check 12: tokens keep their pitch positions after a rotation'
onFlowComplete:
  - setOrientation: PORTRAIT
---
- runFlow: ../subflows/launch-fresh-install.yaml
- tapOn:
    id: open-board
# The home goal is at the bottom in portrait and on the left in landscape.
- swipe:
    from:
      id: token-home-9
    direction: DOWN
- assertVisible:
    id: token-home-9
    below:
      id: token-home-5
- setOrientation: LANDSCAPE_LEFT
- assertVisible:
    id: token-home-9
    leftOf:
      id: token-home-5
    rightOf: Move
- assertVisible:
    id: token-home-10
    rightOf:
      id: token-home-8
    leftOf: Save
- assertVisible:
    id: token-home-7
    below:
      id: token-home-11
- takeScreenshot: screenshots/maestro/12-rotated-board
