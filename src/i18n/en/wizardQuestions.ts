import type { QuestionName } from '../../domain/wizard/question';

export const wizardQuestions = {
  start: {
    title: 'Is the helicopter safe to work on?',
    body: 'Eight steps lead to the first hover. Have your transmitter, a pitch gauge and the kit’s manual at hand. The controller is backed up first, and you can stop at any time.',
  },
  model: {
    title: 'What are you building?',
    body: 'The blade length only picks the suggestions that you will see.',
  },
  boardMounting: {
    title: 'How is the flight controller mounted?',
    body: 'Find the arrow printed on its top face. Answer as if you sat in the helicopter.',
  },
  tiltCheck: {
    title: 'Does it feel each move correctly?',
    body: 'Pick the helicopter up and follow the list.',
  },
  level: {
    title: 'Teach it what level is',
    body: 'Stand the helicopter with its main shaft exactly vertical, calibrate, and do not touch it until that ends. Rescue levels the helicopter to this position.',
  },
  swashLayout: {
    title: 'Which swashplate does it have?',
    body: 'The swashplate is the ring around the main shaft that three servos carry. The kit’s manual names the angle between them.',
  },
  rotorDirection: {
    title: 'Which way does the rotor turn?',
    body: 'Look from above. Most helicopters turn clockwise.',
  },
  tailType: {
    title: 'What works the tail?',
    body: 'The tail rotor stops the body from spinning, and turns the nose.',
  },
  swashServoType: {
    title: 'Which servos move the swashplate?',
    body: 'Keep them unplugged, and look up the centre pulse and frequency in their data sheet. The wrong pulses burn a servo out in seconds.',
  },
  tailServoType: {
    title: 'Which servo moves the tail?',
    body: 'Check its own data sheet. Tail servos are often narrow band when the others are not.',
  },
  servoMotion: {
    title: 'How do the swashplate servos move?',
    body: 'Leave every servo unplugged. Next saves the pulses for them.',
  },
  plugServos: {
    title: 'Now plug the servos in',
    body: 'The controller now sends these pulses. Plug each servo into the output with its number, and fit the arms as near to square as you can.',
  },
  servoDirection: {
    title: 'Which way did servo {{servoNumber}} move?',
    body: 'Press Hold and watch its link. It should push its corner of the swashplate up. If another servo moves, swap the plugs.',
  },
  servoCentre: {
    title: 'Is the arm of servo {{servoNumber}} square?',
    body: 'Press Hold, then step the arm until it is at a right angle to its link.',
  },
  tailLever: {
    title: 'Is the tail servo’s arm square?',
    body: 'Press Hold, then step the arm until it is at a right angle to the pushrod.',
  },
  measuresThrow: {
    title: 'Do you want to measure the servo throw?',
    body: 'With a protractor you can even out small differences between the servos, and stop an arm short of the frame. Matching servos rarely need it.',
  },
  servoThrow: {
    title: 'How far does servo {{servoNumber}} turn?',
    body: 'With its link off, step each 30° until the protractor agrees, and each end until the arm is free. Then refit the link.',
  },
  rollDirection: {
    title: 'Which way did the swashplate lean?',
    body: 'Press Hold and look from behind the helicopter. Its right side should drop.',
  },
  pitchDirection: {
    title: 'Did it lean forward or back?',
    body: 'Press Hold and look from the side. The front of the swashplate should drop.',
  },
  bladesOn: {
    title: 'Fit the blades for measuring',
    body: 'The pitch gauge goes on a blade, so the motor must be unable to start.',
  },
  collectiveDirection: {
    title: 'Which way did the leading edges go?',
    body: 'Press Hold and watch the blades, not the swashplate. Their thick, round edge should rise.',
  },
  swashLevel: {
    title: 'Is the swashplate level, with the blades at 0°?',
    body: 'Press Hold. Turn the links until it is level both ways and each blade reads 0°. Trim only what the links cannot reach.',
  },
  collectiveCalibration: {
    title: 'What does the gauge read for collective?',
    body: 'A new controller needs two rounds.',
  },
  cyclicCalibration: {
    title: 'What does the gauge read for cyclic?',
    body: 'This sets both roll and elevator.',
  },
  limits: {
    title: 'How much blade pitch may it use?',
    body: 'Take the limits from the kit’s manual, or keep these. You check each one for binding next.',
  },
  collectiveLimit: {
    title: 'Is collective free at both ends?',
    body: 'Hold each end. If a link binds or a servo hums, press Release at once and step the limit down.',
  },
  cyclicLimit: {
    title: 'Is cyclic free in every direction?',
    body: 'Hold each direction and turn the head once by hand. If anything binds, press Release and step the limit down.',
  },
  totalLimit: {
    title: 'Are the corners free too?',
    body: 'These hold full collective and full cyclic together. Turn the head by hand in each, and step the limit down if anything binds.',
  },
  tailDirection: {
    title: 'Where do the tail’s leading edges point?',
    body: 'Press Hold and look from behind. The thick, round edges should turn to the right, which swings the nose left.',
  },
  tailCentre: {
    title: 'Are the tail blades at 0°?',
    body: 'Press Hold and fold the tail blades together. Adjust the pushrod until their tips meet, and step the leading edges for the rest.',
  },
  tailCalibration: {
    title: 'What angle do the tail blades reach?',
    body: 'Use a protractor against the boom.',
  },
  tailLimit: {
    title: 'Where does the tail slider stop?',
    body: 'Hold each side. Step up and hold again until the slider is just short of its end. If it binds, press Release and step down.',
  },
  tailIdle: {
    title: 'How slowly can the tail motor run?',
    body: 'It must never stall in flight. You test it in the last step, and can raise it later in Travel extents.',
  },
  bladesOff: {
    title: 'Take the blades off again',
    body: 'The next questions set up the motor. Leave it unplugged until the last step.',
  },
  escSignal: {
    title: 'Which signal does the ESC take?',
    body: 'The ESC is the motor’s speed controller. Its manual names the signal.',
  },
  rpmSource: {
    title: 'How does the controller learn the rpm?',
    body: 'With an rpm signal it can hold the head speed and filter out rotor vibration. ESC telemetry is too slow for that.',
  },
  gearing: {
    title: 'How is it geared?',
    body: 'See the kit’s and the motor’s manuals. For two stages, multiply the small gears, and the large ones. Direct drive is 1 and 1.',
  },
  escTelemetry: {
    title: 'Does the ESC send telemetry?',
    body: 'A telemetry wire reports the battery’s voltage and current. Choose Off if none is connected.',
  },
  battery: { title: 'Which battery does it fly on?', body: 'Both numbers are on the label.' },
  governor: {
    title: 'What holds the head speed?',
    body: 'A governor keeps the rotor at one speed, whatever the load. Use only one.',
  },
  headSpeeds: {
    title: 'How fast should the rotor turn?',
    body: 'Take the speeds from the kit’s manual, and never exceed its limit or that of the blades. Each applies with the transmitter’s throttle at 100%.',
  },
  motorSummary: {
    title: 'Check the motor settings',
    body: 'Next saves them. The vibration filters are chosen to suit your rpm source.',
  },
  motorCheck: {
    title: 'Does the controller accept them?',
    body: 'The motor stays still. You run it yourself in the last step.',
  },
  receiverWiring: {
    title: 'How is the receiver connected?',
    body: 'Its manual names the protocol, such as CRSF for ExpressLRS. The dongle’s own socket is left alone.',
  },
  radioLink: {
    title: 'Does the controller hear your transmitter?',
    body: 'Use a plain model with no mixing, expo or trims, and with throttle hold on. If nothing arrives, bind the receiver and check its wiring.',
  },
  sticks: {
    title: 'Move each control in turn',
    body: 'Keep the motor unplugged and the arm switch off. Push each stick all the way, for a second. The swashplate may move oddly for now.',
  },
  throttleHold: {
    title: 'Does throttle hold stop the motor?',
    body: 'Switch throttle hold on. The controller arms only while the throttle is below its stop line.',
  },
  armSwitch: {
    title: 'Which switch arms it?',
    body: 'Keep throttle hold on and the motor unplugged. Choose a switch of its own, and leave it off afterwards.',
  },
  bankSwitch: {
    title: 'Do you have a switch for the banks?',
    body: 'A bank is a set of head speed, gains and rates that you can change to in flight.',
  },
  existingBankSwitch: {
    title: 'Is a bank switch already set up?',
    body: 'On Rotorflight 2.2 the wizard can only test a switch. To add one, update to 2.3 or use the Rotorflight Configurator.',
  },
  bankChannel: {
    title: 'Which switch changes the bank?',
    body: 'The end with the lowest signal becomes bank 1.',
  },
  bankCheck: {
    title: 'Does each position select its bank?',
    body: 'If the order is the wrong way round for you, reverse the channel on the transmitter.',
  },
  failsafe: {
    title: 'Does it notice a lost signal?',
    body: 'If it does not within a few seconds, set the receiver’s failsafe to send no pulses. Otherwise the motor would keep running.',
  },
  flyingStyle: {
    title: 'How do you want it to fly?',
    body: 'This sets how fast it flips and turns. Move the sticks to follow the curves, and refine them later in Rates.',
  },
  bladePitch: {
    title: 'How much blade pitch at full stick?',
    body: 'Less is gentler. 10° is plenty for learning to hover.',
  },
  rescue: {
    title: 'Do you want a rescue switch?',
    body: 'While the switch is on, the helicopter levels itself and climbs.',
  },
  rescueSwitch: {
    title: 'Which switch starts a rescue?',
    body: 'A spring-loaded switch is easiest to find in a hurry. Rescue is switched on in every bank.',
  },
  rescuePhases: {
    title: 'This is what a rescue does',
    body: 'It needs height and a turning rotor. If the helicopter sinks while it waits, raise the hover pitch in Rescue.',
  },
  recording: {
    title: 'Every flight will be recorded',
    body: 'The black box records whenever the model is armed, so Swashlink can find vibrations and explain each flight.',
  },
  swashSticks: {
    title: 'Does the swashplate follow the sticks?',
    body: 'With the transmitter on: aileron right leans it right, elevator forward leans it forward, and collective up raises the leading edge of each blade grip. Nothing binds as you circle the stick.',
  },
  tailStick: {
    title: 'Where do the tail’s leading edges go on right rudder?',
    body: 'Hold right rudder and look from behind. They should turn to the left, which swings the nose right.',
  },
  pitchGyro: {
    title: 'Tip the nose down. Which way does the swashplate lean?',
    body: 'Leave the sticks alone and tip it briskly. The swashplate should lean back, against the move.',
  },
  rollGyro: {
    title: 'Roll it right. Which way does the swashplate lean?',
    body: 'Look from behind and tip it briskly. The swashplate should lean left, against the move.',
  },
  yawGyro: {
    title: 'Swing the nose right. Where do the tail’s leading edges go?',
    body: 'Look from behind and turn it briskly. They should turn to the right, which swings the nose back.',
  },
  escRange: {
    title: 'Does the ESC know the throttle range?',
    body: 'The controller sends 1000 µs for stop and 2000 µs for full power. With the blades off, set that range as the ESC’s manual describes. If the controller governs, turn off the ESC’s own governor.',
  },
  motorRun: {
    title: 'Run the motor, with the blades off',
    body: 'Bluetooth is off while it is armed, so read this first and answer afterwards.',
  },
  motorFailsafe: {
    title: 'Does the motor stop without a signal?',
    body: 'This proves that a lost signal cannot leave the motor running.',
  },
  finish: {
    title: 'Is it ready to fly?',
    body: 'Leave the transmitter on, with throttle hold on and the arm switch off. The controller restarts, and the servos can move as it does.',
  },
} as const satisfies Record<QuestionName, { title: string; body: string }>;
