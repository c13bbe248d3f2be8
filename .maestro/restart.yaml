# Not yet run on a device. The app returns to its running watch after a restart.
appId: app.swingroom
---
- runFlow: steps/start-watch.yaml
- stopApp
- launchApp
- extendedWaitUntil:
    visible: Watching.*
    timeout: 30000
