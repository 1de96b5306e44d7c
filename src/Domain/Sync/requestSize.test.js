import { createRequestSizer } from './requestSize';

afterEach(() => jest.restoreAllMocks());

test.each([
  { requestSize: 100, durationMs: 60000, size: 100, concurrency: 1 },
  { requestSize: 100, durationMs: 1000, size: 500, concurrency: 1 },
  { requestSize: 100, durationMs: 200, size: 1000, concurrency: 3 },
  { requestSize: 1, durationMs: 200, size: 100, concurrency: 1 },
])(
  'sends $concurrency of size $size after size $requestSize took $durationMs ms',
  ({ requestSize, durationMs, size, concurrency }) => {
    const sizer = createRequestSizer({ initialSize: 100, maxSize: 1000 });
    jest.spyOn(Date, 'now').mockReturnValue(durationMs);

    sizer.recordRequest(requestSize, 0);

    expect([sizer.getSize(), sizer.getConcurrency()]).toEqual([
      size,
      concurrency,
    ]);
  },
);
