export const sensor = {
  enrolled: true,
  /** Answers the prompt that is showing, if one is. */
  answer: undefined as ((result: { success: boolean; error?: string }) => void) | undefined,
};
const mockSensor = sensor;

beforeEach(() => void Object.assign(sensor, { enrolled: true, answer: undefined }));

jest.mock('expo-local-authentication', () => ({
  hasHardwareAsync: async () => true,
  isEnrolledAsync: async () => mockSensor.enrolled,
  authenticateAsync: () =>
    new Promise((resolve) => {
      if (!mockSensor.enrolled) return resolve({ success: false, error: 'not_enrolled' });
      mockSensor.answer = (result) => {
        mockSensor.answer = undefined;
        resolve(result);
      };
    }),
}));
