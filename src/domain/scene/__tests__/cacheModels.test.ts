import { cacheModels } from '../cacheModels';

const model = { run: async () => [] };

describe('cacheModels', () => {
  it('loads a model once for concurrent calls', async () => {
    const createModel = jest.fn().mockResolvedValue(model);
    const loadModel = cacheModels(createModel);
    await Promise.all([loadModel('classifier'), loadModel('classifier')]);
    expect(createModel).toHaveBeenCalledTimes(1);
  });

  it('loads again after a rejection', async () => {
    const loadModel = cacheModels(
      jest.fn().mockRejectedValueOnce(new Error('no memory')).mockResolvedValue(model),
    );
    await expect(loadModel('classifier')).rejects.toThrow('no memory');
    await expect(loadModel('classifier')).resolves.toBe(model);
  });
});
