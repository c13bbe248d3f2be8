# Not yet run on a device. The main job: set a watch, drag, silence the alarm, stop, and find the night in the log.
appId: app.swingroom
---
- runFlow: steps/start-watch.yaml
- travel:
    points:
      - 54.4701, 11.9851
      - 54.4701, 11.9875
    speed: 2
- extendedWaitUntil:
    visible: Anchor dragging
    timeout: 60000
- tapOn: I'm on it
- assertVisible: Alarm silenced.*
- tapOn: Stop
- tapOn: Stop watch
- tapOn: Log
- assertVisible: .*1 drag alarm.*
