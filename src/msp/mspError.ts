import { CodedError } from '../domain/codedError';

export type MspErrorCode = 'malformedReply' | 'settingUnavailable' | 'valueNotEncodable';

export class MspError extends CodedError<MspErrorCode> {}

export function assertReplySize(id: number, reply: Uint8Array, minimumSize: number): void {
  if (reply.length < minimumSize) {
    throw new MspError(
      'malformedReply',
      `Reply to id=${id} has size=${reply.length}, below minimumSize=${minimumSize}`,
    );
  }
}
