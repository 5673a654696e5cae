const guide = {
  connecting: {
    title: 'Getting connected',
    points: [
      {
        lead: 'Power the helicopter',
        text: 'Leave it disarmed. With the transmitter off, the app can back up every bank straight away.',
      },
      {
        lead: 'Switch Bluetooth on',
        text: 'Do this in the settings of your {{phone}}, and let Swashlink use it. Do not pair there: the board needs no pairing.',
      },
      {
        lead: 'Tap the board under Nearby',
        text: 'It is listed by its own name. A new one is called “Untitled”.',
      },
      {
        lead: 'Tune, then fly',
        text: 'Arming switches the board’s Bluetooth off. The app reconnects after you land and disarm.',
      },
    ],
  },
  hardware: {
    title: 'What you need',
    points: [
      {
        lead: 'A Rotorflight flight controller',
        text: 'Firmware 2.2 or later. A few pages need 2.3. Installing Rotorflight itself takes a computer.',
      },
      {
        lead: 'An LDRC RXV2 board',
        text: 'It links your phone to the flight controller, and works out its own role from the three below.',
      },
      {
        lead: 'As a receiver',
        text: 'It flies the model with an LDRC transmitter, and carries the app’s traffic on the same lead.',
      },
      {
        lead: 'As a bench dongle',
        text: 'It sits on a spare port of the flight controller, so you can fly with any make of radio.',
      },
      {
        lead: 'As a simulator interface',
        text: 'It passes your sticks to a PC flight simulator over USB. The app shows its channels and updates it.',
      },
      {
        lead: 'A short USB cable, if you like',
        text: 'Between the board and the flight controller, it speeds up logs and lets a backup hold every setting.',
      },
    ],
  },
  pairing: {
    title: 'Pairing the transmitter',
    points: [
      {
        lead: 'Make the model safe',
        text: 'Unplug the motor, and switch your other models off. Every receiver paired with a transmitter obeys it.',
      },
      {
        lead: 'Put the receiver in bind mode',
        text: 'A new one is there already, with its light flashing twice a second. Otherwise join its WiFi, open 192.168.4.1 in a browser and press Bind.',
      },
      {
        lead: 'Put the LDRC transmitter in bind mode',
        text: 'Keep its power button down for 2 to 5 seconds as you switch on, or choose Bind in its setup menu.',
      },
      {
        lead: 'Wait for a steady light',
        text: 'Then move the sticks and watch the channel monitor. The pairing survives firmware updates.',
      },
    ],
  },
  banks: {
    title: 'Banks',
    points: [
      {
        lead: 'A bank is one whole tune',
        text: 'There are up to six PID banks, which include the governor and rescue, and up to six rate banks.',
      },
      {
        lead: 'The transmitter picks the one that flies',
        text: 'Its number carries the signal mark. A page follows your bank switch, unless it has unsaved changes.',
      },
      {
        lead: 'You can edit any bank',
        text: 'The app selects it for a moment, then returns to yours. Unless the transmitter is off, it blocks arming meanwhile.',
      },
      {
        lead: 'Try things on a copy',
        text: 'Copy a bank that flies well, change the copy, and compare the two with the switch.',
      },
    ],
  },
  safety: {
    title: 'Safety',
    points: [
      {
        lead: 'Blades off, motor unplugged',
        text: 'Do this for all bench work. The app never runs the motor, and moves servos only when you ask.',
      },
      {
        lead: 'Nothing changes while armed',
        text: 'Every edit is locked. Arming during a save stops the rest of it.',
      },
      {
        lead: 'Every change is read back',
        text: 'If the helicopter reports another value, you see both. History can undo a save.',
      },
      {
        lead: 'A restart can move the servos',
        text: 'Keep fingers clear of the head when the flight controller restarts.',
      },
      {
        lead: 'Never fly with a warning showing',
        text: 'After a lost link a bench hold or another bank can remain. Follow the warning, or unplug the battery.',
      },
      {
        lead: 'Check before the first flight',
        text: 'Test stick directions, throttle hold and failsafe after any setup change or restore.',
      },
    ],
  },
  glossary: {
    title: 'Glossary',
    points: [
      { lead: 'Arm', text: 'The switch that allows the motor to run.' },
      {
        lead: 'Bench hold',
        text: 'The app holds the blades at an exact angle, so that you can measure them.',
      },
      {
        lead: 'Binding',
        text: 'A linkage pushed against its stop, which burns out the servo. Also: pairing a radio.',
      },
      { lead: 'Black box', text: 'The flight controller’s recording of a flight.' },
      {
        lead: 'Collective',
        text: 'The angle that all main blades share. It makes the model climb or sink.',
      },
      {
        lead: 'Cyclic',
        text: 'The blade angle that varies around each turn. It rolls the model and tips its nose.',
      },
      { lead: 'ESC', text: 'The motor’s speed controller.' },
      { lead: 'Expo', text: 'How calm the response is near the centre of the stick.' },
      { lead: 'Failsafe', text: 'What the channels do when the transmitter’s signal is lost.' },
      { lead: 'Governor', text: 'Holds the head speed steady as the load changes.' },
      { lead: 'Head speed', text: 'How fast the main rotor turns, in rpm.' },
      {
        lead: 'PIDs',
        text: 'The gains that make the model follow the sticks: P for stiffness, I for holding and D for damping.',
      },
      { lead: 'Pitch', text: 'Nose up and down. The app says “blade pitch” for a blade’s angle.' },
      { lead: 'Rates', text: 'How fast the model rotates for each stick position.' },
      { lead: 'Rescue', text: 'A switch that levels the model and climbs.' },
      {
        lead: 'Swashplate',
        text: 'The ring around the main shaft. Its height and tilt set the blade angles.',
      },
      {
        lead: 'Throttle hold',
        text: 'The switch that stops the motor while the controls keep working.',
      },
      { lead: 'Wag', text: 'The tail swinging from side to side by itself.' },
      { lead: 'Yaw', text: 'Turning about the main shaft, driven by the tail rotor.' },
    ],
  },
} as const;

const troubleshooting = {
  notListed: {
    title: 'My board is not listed',
    points: [
      { lead: 'Disarm the model', text: 'The board’s Bluetooth is off while it is armed.' },
      {
        lead: 'Close other apps and phones',
        text: 'The board talks to one at a time, and is invisible meanwhile.',
      },
      {
        lead: 'Check your {{phone}}',
        text: 'Bluetooth must be on and allowed for Swashlink. Android 11 and older also need Location on to scan.',
      },
      {
        lead: 'Unplug the battery',
        text: 'Plug it in again with the transmitter off, and stand within a few metres.',
      },
    ],
  },
  controllerSilent: {
    title: 'The flight controller does not answer',
    points: [
      { lead: 'Give it ten seconds', text: 'It needs that long after power-up or a restart.' },
      {
        lead: 'Check the lead',
        text: 'Each side’s TX goes to the other’s RX. A dongle needs a port that is set to MSP.',
      },
      {
        lead: 'Wake a new one',
        text: 'An empty flight controller has its receiver port off. The Connect screen offers to wake it.',
      },
    ],
  },
  slow: {
    title: 'Everything is slow',
    points: [
      {
        lead: 'Switch to fast telemetry',
        text: 'With firmware 2.3 and the transmitter off, the app offers it on a slow link.',
      },
      {
        lead: 'Add the USB cable',
        text: 'It is the fastest link, and works with firmware 2.2 too.',
      },
      { lead: 'Move closer', text: 'Carbon frames and canopies weaken Bluetooth.' },
    ],
  },
  saveFailed: {
    title: 'A change did not save',
    points: [
      { lead: 'The link dropped', text: 'Your changes are kept. Reconnect and save again.' },
      {
        lead: 'Two values are shown',
        text: 'The helicopter refused or corrected yours, usually because another setting limits it.',
      },
      {
        lead: 'It saved, but nothing changed',
        text: 'Check that you edited the bank that flies. Some settings also need the restart that the app offers.',
      },
    ],
  },
  notArming: {
    title: 'The model will not arm',
    points: [
      {
        lead: 'Follow any warning in the app',
        text: 'After a lost link arming can stay blocked. Reconnect, or unplug the battery.',
      },
      {
        lead: 'Open the setup check',
        text: 'It is at the top of Home, and names what is in the way.',
      },
      {
        lead: 'Start from safe switches',
        text: 'Put throttle hold on and the arm switch off, stand the model level, then arm.',
      },
    ],
  },
  updateFailed: {
    title: 'A firmware update failed',
    points: [
      {
        lead: 'The board still works',
        text: 'It keeps its previous firmware until the whole new one has arrived.',
      },
      {
        lead: 'No WiFi',
        text: 'Unplug the battery, and plug it in again with the transmitter off.',
      },
      {
        lead: 'The board is not found on WiFi',
        text: 'Switch mobile data and any VPN off. On an iPhone, allow Local Network for Swashlink.',
      },
    ],
  },
  report: {
    title: 'Something else is wrong',
    points: [
      {
        lead: 'Make it happen again',
        text: 'The app remembers its last 500 requests until you close it.',
      },
      {
        lead: 'Share diagnostics',
        text: 'You find it in Settings. Send the file to whoever supports your copy of the app, and say what you did.',
      },
    ],
  },
} as const;

export const help = {
  title: 'Help',
  sections: { guide: 'Guide', troubleshooting: 'Troubleshooting' },
  topics: { ...guide, ...troubleshooting },
} as const;
