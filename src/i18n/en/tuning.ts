export const tuning = {
  title: 'Tune by symptom',
  shortTitle: 'Tune',
  keywords: 'problem fix diagnose troubleshoot',
  tile: { ready: 'Say how it flew, get one change', open: '1 change to fly' },
  introduction: 'What did the helicopter do? You get one small change to try on the next flight.',
  groups: {
    feel: 'Hover and feel',
    flips: 'Flips and fast flight',
    tail: 'Tail',
    power: 'Head speed',
    rescue: 'Rescue',
  },
  bankQuestion: 'In which bank?',
  questions: {
    axis: 'On which axis?',
    cyclicAxis: 'On which axis?',
    noseMotion: 'What does the nose do?',
    oscillationSpeed: 'How fast?',
    pirouetteDirection: 'Which way, seen from above?',
    stopFault: 'What happens at the stop?',
    noseSwing: 'Which way does the nose swing?',
    headSpeedChange: 'What does it do under load?',
    driftDirection: 'Which way, seen from behind?',
  },
  answers: {
    roll: 'Roll',
    pitch: 'Pitch',
    yaw: 'Tail',
    risesOrDives: 'Rises or dives',
    bobs: 'Bobs',
    fast: 'Fast',
    slow: 'Slow',
    clockwise: 'Clockwise',
    anticlockwise: 'Anticlockwise',
    rebounds: 'Rebounds',
    overruns: 'Overruns',
    left: 'Left',
    right: 'Right',
    sags: 'Sags',
    rises: 'Rises',
    backwards: 'Back',
    forwards: 'Ahead',
  },
  checkFirst: 'Check first',
  suggestedChange: 'Suggested change',
  unanswered: 'Answer above to get a suggestion',
  bound: 'Steps stop at {{bound}}, from {{start}} at the start.',
  apply: 'Apply',
  applied: 'Applied and verified',
  reasons: {
    moreFirmness:
      'A firmer correction holds the helicopter against gusts. Go back if it starts to shake.',
    lessFirmness:
      'A fast oscillation means that the controller corrects too hard. A softer correction lets it settle.',
    lessDampingForShake:
      'Firmness is as low as these steps take it. Too much damping can feed a shake as well.',
    lessHold:
      'A slow oscillation comes from holding an old error for too long. Less hold lets it go sooner.',
    moreHold: 'More hold brings the helicopter back to the attitude that you left it in.',
    lessDampingForHeat:
      'Damping passes vibration on to the servos. Less of it gives them less to do. Read a log afterwards.',
    moreFeedforward:
      'The controller has to catch up with the stick, so it is still pushing when you stop. More direct stick feed does the work sooner.',
    lessFeedforward:
      'The stick starts the flip faster than asked, so the controller pulls back at the stop. Less direct stick feed evens that out.',
    moreWindUpRelief:
      'Stick feed is as low as these steps take it. More wind-up relief stops the controller storing an error during the flip.',
    moreBoost: 'Boost adds a kick only while the stick moves, which sharpens starts and stops.',
    moreHoldAtSpeed:
      'At speed the airflow keeps pushing on the rotor disc. More hold at speed answers that steady push.',
    lessHoldAtSpeed: 'Too much hold at speed overcorrects each time the collective reverses.',
    moreClimbCompensation:
      'The rotor’s wash pushes the tail down in a climb. This feeds in forward elevator with the collective.',
    moreCrossCoupling:
      'A quick elevator input makes the rotor roll a little. This feeds in the opposite roll at the same moment.',
    lessBraking: 'The tail brakes too hard on this side. A softer stop takes the rebound out.',
    moreBraking:
      'The tail brakes too gently on this side. A harder stop ends the pirouette sooner.',
    moreTailHelp:
      'The rotor’s torque turns the helicopter before the tail reacts. This adds tail thrust together with the collective.',
    lessTailHelp: 'The tail adds more thrust with the collective than the torque needs.',
    moreTorqueAssist:
      'A tail motor pushes only one way. Briefly speeding up the main rotor turns the helicopter the other way.',
    morePowerAhead:
      'Adding throttle together with the collective meets the load before the head speed drops.',
    lessPowerAhead: 'The governor adds more throttle with the collective than the load needs.',
    lessGovernorCorrection:
      'The governor overshoots each of its own corrections. A gentler one lets the head speed settle.',
    lessHeadSpeed:
      'The governor needs 15 to 25% of throttle to spare. A lower head speed frees it. Stay within the range in the kit’s manual.',
    moreRescueLift: 'A little more blade pitch holds the height while rescue waits for you.',
    shiftLevel:
      'This tilts what the controller takes as level, against the drift. It applies to every bank.',
  },
  advice: {
    title: 'Nothing to change here',
    governor:
      'The flight controller does not hold the head speed on this model, so its governor settings do nothing. Tune the ESC’s governor, or choose a governor mode under Governor.',
    tailMotor:
      'This model’s tail is driven by a servo. A tail that lets go needs more head speed, more tail travel or longer tail blades.',
    rescue: 'Rescue is off in this bank. Switch it on under Rescue, and test it high and upright.',
    boundReached:
      'These steps have gone as far as they safely can. If the fault is still there, it is probably mechanical: go through the check above, and look at the vibration in Black box.',
  },
  adviceLinks: {
    governor: 'Open Governor',
    tailMotor: 'Open Governor',
    rescue: 'Open Rescue',
    boundReached: 'Open Black box',
  },
  followUp: {
    question: 'Better, same or worse?',
    waiting: 'Fly this change first',
    waitingMessage: 'One change per flight shows what it did. Already flown it?',
    context: '{{symptom}} · {{moment}}',
    results: { better: 'Better', same: 'Same', worse: 'Worse' },
    advice: {
      better: 'Keep it. If some of the fault is left, take one more step.',
      same: 'One step is small, so try one more. If that does nothing either, the cause is mechanical.',
      worse: 'Undo it, and go through the mechanical check before you try anything else.',
    },
    changedSince:
      'This setting has changed again since. Undo returns it to the value before the step.',
    keep: 'Keep',
    oneMoreStep: 'One more step',
    undo: 'Undo',
    kept: 'Change kept',
  },
} as const;
