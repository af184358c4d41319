appId: com.chalkwhistle.app
name: 'acceptance check 2: a token dragged past the touchline rests inside the pitch'
onFlowComplete:
  - setOrientation: PORTRAIT
---
- runFlow: ../subflows/launch-fresh-install.yaml
- tapOn:
    id: open-board
# A swipe ends at 90% of the screen. In landscape that is on the steps row, past the touchline.
- setOrientation: LANDSCAPE_LEFT
- tapOn: Steps
- swipe:
    from:
      id: token-home-9
    direction: DOWN
- assertVisible:
    id: token-home-9
    below:
      id: token-home-7
    above:
      id: step-play
- takeScreenshot: screenshots/maestro/02-clamped-token
