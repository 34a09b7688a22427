def record_results(monkeypatch, module, function_name):
    """Return a list that receives the result of each call."""
    results, function = [], getattr(module, function_name)

    def call_and_record(*arguments):
        results.append(function(*arguments))
        return results[-1]

    monkeypatch.setattr(module, function_name, call_and_record)
    return results
