# Not yet run on a device. The anchor drags while the app is in the background.
appId: app.swingroom
---
- runFlow: steps/start-watch.yaml
- pressKey: Home
- travel:
    points:
      - 54.4701, 11.9851
      - 54.4701, 11.9875
    speed: 2
- launchApp:
    stopApp: false
- assertVisible: Anchor dragging
