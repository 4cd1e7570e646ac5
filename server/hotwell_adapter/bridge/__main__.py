from hotwell_adapter.bridge.cli import main

main(prog_name="hotwell-bridge")
