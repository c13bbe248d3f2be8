# Not yet run on a device. From a fresh install to a running watch.
appId: app.swingroom
---
- launchApp:
    clearState: true
    permissions:
      all: allow
- setLocation:
    latitude: 54.4701
    longitude: 11.9851
- tapOn: I understand
- tapOn: Continue
- tapOn: Continue
- tapOn:
    text: Allow
    optional: true
- tapOn: Go to the chart
- tapOn: Set anchor watch
- extendedWaitUntil:
    visible: Start
    timeout: 30000
- tapOn: Start
- tapOn:
    text: Start anyway
    optional: true
- assertVisible: Watching.*
