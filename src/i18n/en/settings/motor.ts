import type { SettingTexts } from './settingTexts';

export const motor = {
  motor_pwm_protocol: {
    label: 'Signal sent to the ESC',
    term: 'throttle protocol',
    help: 'Most helicopter ESCs and all throttle servos take standard pulses; small models often use DShot 300. A signal the ESC misreads can start the motor, so take the blades off first.',
  },
  motor_pwm_rate: {
    label: 'Throttle updates per second',
    term: 'motor PWM rate',
    help: 'How often standard pulses are sent. Faster helps the governor, up to what the ESC’s manual allows. An analogue throttle servo needs 50 Hz.',
    lowEnd: 'Slower',
    highEnd: 'Faster',
  },
  min_command: {
    label: 'Pulse that stops the motor',
    term: 'min command',
    help: 'Sent while disarmed and in throttle hold. It must be below the point where the ESC starts, or the motor can run while disarmed. Lower it if the ESC will not finish its start-up tones.',
    lowEnd: 'Shorter',
    highEnd: 'Longer',
  },
  min_throttle: {
    label: 'Pulse at lowest power',
    term: 'min throttle',
    help: 'The pulse for the first bit of throttle. Set it where the motor only just starts, or where the carburettor is at its lowest running position.',
    lowEnd: 'Shorter',
    highEnd: 'Longer',
  },
  max_throttle: {
    label: 'Pulse at full power',
    term: 'max throttle',
    help: 'The pulse for 100 % throttle. Match it to the ESC’s full point: too low wastes power, and too high leaves the governor a range that does nothing.',
    lowEnd: 'Shorter',
    highEnd: 'Longer',
  },
  use_unsynced_pwm: {
    label: 'Send throttle at a fixed rate',
    term: 'unsynced PWM',
    help: 'On, pulses go out at the set update rate instead of once per control loop. Standard pulses always work this way, and DShot ignores it.',
  },
  feature_FREQ_SENSOR: {
    label: 'Read rpm from a sensor wire',
    term: 'frequency sensor',
    help: 'Reads speed from the ESC’s rpm lead or a magnetic sensor on the RPM input. The governor and RPM filter need this or two-way DShot.',
  },
  dshot_bidir: {
    label: 'Read rpm over the throttle wire',
    term: 'bidirectional DShot',
    help: 'Has the ESC report rpm on its signal wire. It needs a DShot protocol and ESC firmware that supports it; other ESCs may not start at all.',
  },
  motor_poles_0: {
    label: 'Magnets in the motor',
    term: 'pole count',
    help: 'Count the magnets in the main motor’s bell, or see its data sheet. For an engine, enter twice the number of sensor magnets. A wrong count gives a wrong head speed, and 0 gives none.',
  },
  motor_poles_1: {
    label: 'Magnets in the tail motor',
    term: 'tail pole count',
    help: 'The number of magnets in the tail motor, so the RPM filter can follow it. It is unused with a tail servo.',
  },
  motor_poles_row: {
    label: 'Magnets in motor {{row}}',
    term: 'pole count',
    help: 'The number of magnets in a further motor driven by a custom mix. An ordinary helicopter does not use it.',
  },
  motor_rpm_lpf_row: {
    label: 'Motor {{row}} rpm sensing quickness',
    term: 'motor RPM lowpass',
    help: 'Smooths this motor’s rpm for the RPM filter and telemetry. Lower it if the reading jumps about; too low makes the notches lag behind speed changes.',
    lowEnd: 'Smoother',
    highEnd: 'Quicker',
  },
  main_rotor_gear_ratio_0: {
    label: 'Teeth on the motor pinion',
    term: 'main gear ratio',
    help: 'With the main gear, this turns motor rpm into head speed. For two stages, multiply the two driving gears. For direct drive enter 1 for both.',
  },
  main_rotor_gear_ratio_1: {
    label: 'Teeth on the main gear',
    term: 'main gear ratio',
    help: 'For two stages, multiply the two driven gears. Too high a count makes the governor spin the rotor faster than it shows, so check with a tachometer.',
  },
  tail_rotor_gear_ratio_0: {
    label: 'Teeth on the tail pulley',
    term: 'tail gear ratio',
    help: 'The small pulley or gear at the tail shaft. It tells the RPM filter where the tail’s vibration is. For a direct-drive tail motor enter 1 for both.',
  },
  tail_rotor_gear_ratio_1: {
    label: 'Teeth on the tail drive pulley',
    term: 'tail gear ratio',
    help: 'The large pulley or gear that drives the tail from the main shaft. Divided by the tail pulley, it should give the manual’s tail ratio, usually 4 to 5.',
  },
  feature_ESC_SENSOR: {
    label: 'Read data from the ESC',
    term: 'ESC sensor',
    help: 'Reads voltage, current and temperature from the ESC’s data wire. Give a port to ESC telemetry first, or the controller switches this off again. Its rpm is too slow for the governor.',
  },
  esc_sensor_protocol: {
    label: 'Make of the ESC’s data',
    term: 'ESC telemetry protocol',
    help: 'Choose your ESC’s make and generation. With the wrong one the readings stay at zero or make no sense.',
  },
  esc_sensor_halfduplex: {
    label: 'Talk to the ESC on one wire',
    term: 'ESC half duplex',
    help: 'Sends and receives on the port’s transmit pin. ESCs that can be programmed from the radio need it; leave it off for those that only send.',
  },
  esc_sensor_pinswap: {
    label: 'Swap the ESC port’s pins',
    term: 'ESC pin swap',
    help: 'Exchanges the port’s transmit and receive pins. Try it if no data arrives and the wire is on the other pin. Not every board can do it.',
  },
  esc_sensor_update_hz: {
    label: 'ESC checks per second',
    term: 'ESC update rate',
    help: 'How often the controller looks for ESC data. The default suits every make; lower it only to ease an overloaded processor.',
    lowEnd: 'Fewer',
    highEnd: 'More',
  },
  esc_sensor_voltage_correction: {
    label: 'Correct the ESC’s voltage',
    term: 'ESC voltage correction',
    help: 'Scales the voltage that the ESC reports. Raise it if a meter on the pack reads more than the controller shows.',
    lowEnd: 'Lower',
    highEnd: 'Higher',
  },
  esc_sensor_current_correction: {
    label: 'Correct the ESC’s current',
    term: 'ESC current correction',
    help: 'Scales the current that the ESC reports. Adjust it against a clamp meter or a separate current sensor.',
    lowEnd: 'Lower',
    highEnd: 'Higher',
  },
  esc_sensor_consumption_correction: {
    label: 'Correct the capacity used',
    term: 'ESC consumption correction',
    help: 'Scales the used capacity that the ESC reports. Raise it if your charger puts back more than the flight showed.',
    lowEnd: 'Lower',
    highEnd: 'Higher',
  },
  esc_sensor_current_offset: {
    label: 'Current the ESC cannot see',
    term: 'ESC current offset',
    help: 'A steady draw in milliamps, added to the ESC’s current and used capacity. Use it for servos and lights fed from the pack around the ESC.',
    lowEnd: 'None',
    highEnd: 'More',
  },
  esc_sensor_hw4_voltage_gain: {
    label: 'Hobbywing V4 voltage scale',
    term: 'HW4 voltage gain',
    help: 'Replaces the voltage scale of a Hobbywing V4 ESC; 0 is automatic. A higher number shows a higher voltage. Set it only if the automatic reading is far out.',
  },
  esc_sensor_hw4_current_gain: {
    label: 'Hobbywing V4 current scale',
    term: 'HW4 current gain',
    help: 'Replaces the current scale of a Hobbywing V4 ESC; 0 is automatic. A higher number shows less current.',
  },
  esc_sensor_hw4_current_offset: {
    label: 'Hobbywing V4 current zero',
    term: 'HW4 current offset',
    help: 'The raw reading that means no current, used when you set the current scale yourself. Raise it if the ESC shows current with almost no load.',
  },
} satisfies SettingTexts;
