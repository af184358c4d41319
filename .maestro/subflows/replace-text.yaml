appId: com.chalkwhistle.app
---
# Replaces the text of the focused field with TEXT and closes the keyboard.
- eraseText
- inputText: ${TEXT}
- pressKey: Enter
