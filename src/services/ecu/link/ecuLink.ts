import { MIN_COMMAND_ID } from '../../../domain/protocol/commands';
import {
  controllerFrameSchema,
  type StatusFrame,
  type TelemetryFrame,
} from '../../../domain/protocol/frames';
import { createLineDecoder } from '../../../domain/protocol/framing';
import type {
  ConnectOptions,
  EcuTransport,
  TransportConnection,
} from '../../../platform/ecuTransport';
import { TransportError } from '../../../platform/transportError';
import { createEmitter, type Subscribe } from '../../../utils/emitter';
import type { ServiceContext } from '../../serviceContext';
import { addCommandLogging } from './commandLogging';
import { createCommandQueue, type CommandQueue, type SendCommand } from './commandQueue';
import { createFrameWriter } from './frameWriter';

/** Commands and frames over a transport, for one connection at a time. */
export interface EcuLink {
  scan: EcuTransport['scan'];
  /** Replaces the current connection or attempt. */
  connect: (deviceId: string, options: Omit<ConnectOptions, 'signal'>) => Promise<void>;
  /** Ends the current connection or attempt and rejects its commands, without `onDrop`. */
  disconnect: () => void;
  /** Ends the current connection as if the transport had reported its loss. */
  reportDrop: () => void;
  /** Throws unless a connection is established. A drop can directly follow a reply. */
  assertConnected: () => void;
  send: SendCommand;
  onTelemetry: Subscribe<TelemetryFrame>;
  onStatus: Subscribe<StatusFrame>;
  /** Emits for each fragment, in either direction, while a command other than a poll is in flight. */
  onTransferProgress: Subscribe<void>;
  /** Emits once when an established connection is lost. */
  onDrop: Subscribe<void>;
  /** Totals since the link was created. A dropped frame was too long, malformed or unknown. */
  getFrameCounts: () => { acceptedCount: number; droppedCount: number };
}

interface LinkConnection {
  abortController: AbortController;
  /** Null until the transport has connected. */
  established: { transportConnection: TransportConnection; queue: CommandQueue } | null;
}

type LinkDependencies = Pick<ServiceContext, 'transport' | 'clock' | 'createUuid' | 'logger'>;

export function createEcuLink(dependencies: LinkDependencies): EcuLink {
  const { transport, clock, createUuid } = dependencies;
  const telemetryFrames = createEmitter<TelemetryFrame>();
  const statusFrames = createEmitter<StatusFrame>();
  const transferProgress = createEmitter();
  const drops = createEmitter();
  const frameCounts = { acceptedCount: 0, droppedCount: 0 };
  // 28 random bits, so that no reply that a controller cached for an earlier launch matches.
  let lastCommandId = MIN_COMMAND_ID + Number.parseInt(createUuid().slice(0, 7), 16);
  let currentConnection: LinkConnection | null = null;

  function dispatchLine(json: unknown) {
    const frame = controllerFrameSchema.safeParse(json).data;
    frameCounts[frame ? 'acceptedCount' : 'droppedCount']++;
    if (frame?.type === 'tele') telemetryFrames.emit(frame);
    if (frame?.type === 'status') statusFrames.emit(frame);
    if (frame?.type === 'reply') currentConnection?.established?.queue.handleReply(frame);
  }

  function disconnect() {
    const connection = currentConnection;
    currentConnection = null;
    connection?.abortController.abort();
    connection?.established?.transportConnection.close();
    connection?.established?.queue.rejectAll(new TransportError('disconnected'));
  }

  function reportDrop() {
    const wasEstablished = Boolean(currentConnection?.established);
    disconnect();
    if (wasEstablished) drops.emit();
  }

  function getQueue() {
    const queue = currentConnection?.established?.queue;
    if (!queue) throw new TransportError('disconnected');
    return queue;
  }

  const connect: EcuLink['connect'] = async (deviceId, options) => {
    disconnect();
    const connection: LinkConnection = {
      abortController: new AbortController(),
      established: null,
    };
    const { signal } = connection.abortController;
    currentConnection = connection;

    function handleDrop() {
      if (!signal.aborted) reportDrop();
    }
    function reportProgress() {
      if (connection.established?.queue.isTransferring()) transferProgress.emit();
    }
    function handleFragment(fragment: Uint8Array) {
      reportProgress();
      try {
        decodeFragment(fragment);
      } catch (error) {
        dependencies.logger.logError('frame listener', error);
        throw error;
      }
    }
    const decodeFragment = createLineDecoder((json) => {
      if (!signal.aborted) dispatchLine(json);
    });

    const transportConnection = await transport.connect(
      deviceId,
      { ...options, signal },
      { onFragment: handleFragment, onDisconnect: handleDrop },
    );
    if (signal.aborted) {
      transportConnection.close();
      throw new TransportError('disconnected');
    }
    const writeFrame = createFrameWriter(transportConnection, clock, {
      onFragmentWritten: reportProgress,
      onWriteTimeout: handleDrop,
    });
    const queue = createCommandQueue(writeFrame, clock, () => ++lastCommandId);
    connection.established = { transportConnection, queue };
  };

  return {
    scan: transport.scan,
    connect,
    disconnect,
    reportDrop,
    assertConnected: getQueue,
    send: addCommandLogging(dependencies, (name, parameters, options) =>
      getQueue().send(name, parameters, options),
    ),
    onTelemetry: telemetryFrames.subscribe,
    onStatus: statusFrames.subscribe,
    onTransferProgress: transferProgress.subscribe,
    onDrop: drops.subscribe,
    getFrameCounts: () => ({ ...frameCounts }),
  };
}
