import type { SettingTexts } from './settingTexts';

export const telemetry = {
  feature_TELEMETRY: {
    label: 'Send readings to the transmitter',
    term: 'telemetry',
    help: 'Sends voltage, head speed and other readings back through the receiver. The radio’s setup scripts use the same path, and so does Swashlink when it connects through the receiver.',
  },
  crsf_telemetry_mode: {
    label: 'Set of readings',
    term: 'CRSF telemetry mode',
    help: 'Standard readings work on any CRSF radio, but there are few. Rotorflight readings offer everything, and need the Rotorflight script running on the radio.',
  },
  crsf_telemetry_link_rate: {
    label: 'Radio link packet rate',
    term: 'CRSF link rate',
    help: 'Enter the packet rate set in your radio’s module. With the ratio, it paces the readings: too high loses some, and too low slows them and this app.',
  },
  crsf_telemetry_link_ratio: {
    label: 'Packets per telemetry packet',
    term: 'CRSF link ratio',
    help: 'Enter the module’s telemetry ratio, such as 8 for 1:8. A smaller number sends readings faster, if the link really has the room.',
  },
  telemetry_sensors_row: {
    label: 'Reading {{row}}',
    term: 'telemetry sensor',
    help: 'One of the readings sent to the radio. The fewer you send, the more often each is updated. Discover sensors on the radio again after a change.',
  },
  tlm_inverted: {
    label: 'Flip the telemetry signal',
    term: 'telemetry inverted',
    help: 'Inverts a separate telemetry wire from what its protocol normally uses. Try it if the radio finds no sensors. CRSF ignores it.',
  },
  tlm_halfduplex: {
    label: 'Telemetry on one wire',
    term: 'telemetry half duplex',
    help: 'Sends and receives telemetry on a single pin, as S.Port and HoTT do. Switch it off only for a two-wire adapter.',
  },
  tlm_pinswap: {
    label: 'Swap the telemetry port’s pins',
    term: 'telemetry pin swap',
    help: 'Exchanges the transmit and receive pins of a separate telemetry port, for a socket that brings out only one of them.',
  },
  serial_row_function_mask: {
    label: '{{row}} is used for',
    term: 'serial port function',
    help: 'What is plugged into this port. Most functions need a port to themselves. Leave the port that carries this app’s connection as it is.',
  },
  serial_row_msp_baud: {
    label: '{{row}} configurator speed',
    term: 'MSP baud rate',
    help: 'The speed of this port when it carries a configurator link. The device on it must use the same, usually 115200.',
  },
  serial_row_gps_baud: {
    label: '{{row}} GPS speed',
    term: 'GPS baud rate',
    help: 'The speed of this port when a GPS is on it. Match the module, or let the controller find its speed.',
  },
  serial_row_telemetry_baud: {
    label: '{{row}} telemetry speed',
    term: 'telemetry baud rate',
    help: 'The speed of this port for telemetry that lets you choose, such as MAVLink. Automatic suits the rest.',
  },
  serial_row_blackbox_baud: {
    label: '{{row}} logger speed',
    term: 'blackbox baud rate',
    help: 'The speed of this port for an external logger, which must be set to the same. Too slow leaves gaps in the log.',
  },
  feature_SOFTSERIAL: {
    label: 'Extra ports in software',
    term: 'soft serial',
    help: 'Makes slow extra ports from spare pins, which must first be assigned in the command line. They load the processor and do not suit a receiver.',
  },
} satisfies SettingTexts;
